file(GLOB support_sources CONFIGURE_DEPENDS support/*.cpp)
add_library(gatefold_test_support STATIC EXCLUDE_FROM_ALL ${support_sources})
target_link_libraries(gatefold_test_support PUBLIC gatefold_engine)
target_compile_definitions(gatefold_test_support
  PRIVATE GATEFOLD_FIXTURE_DIRECTORY="${CMAKE_CURRENT_SOURCE_DIR}/fixtures"
  PUBLIC DOCTEST_CONFIG_SUPER_FAST_ASSERTS)

add_library(gatefold_test_main OBJECT EXCLUDE_FROM_ALL TestMain.cpp)

function(add_test_program name)
  add_executable(${name} EXCLUDE_FROM_ALL ${ARGN})
  target_link_libraries(${name} PRIVATE gatefold_test_support)
endfunction()

foreach(suite unit host stress memory)
  file(GLOB suite_sources CONFIGURE_DEPENDS ${suite}/*.cpp)
  add_test_program(${suite}_tests ${suite_sources})
  target_link_libraries(${suite}_tests PRIVATE gatefold_test_main)
endforeach()

# Assertions take far longer to optimise than to run.
foreach(target gatefold_test_main unit_tests host_tests)
  target_compile_options(${target} PRIVATE -O0)
endforeach()

# These need a sanitizer build: see fuzz.sh and soak.sh.
add_test_program(soak SoakMain.cpp)
add_test_program(state_fuzzer fuzz/StateFuzzer.cpp)
add_test_program(bank_fuzzer fuzz/BankFuzzer.cpp)
add_test_program(midi_fuzzer fuzz/MidiFuzzer.cpp)
add_test_program(device_fuzzer fuzz/DeviceFuzzer.cpp)
foreach(name state bank midi device)
  target_link_options(${name}_fuzzer PRIVATE -fsanitize=fuzzer)
endforeach()
