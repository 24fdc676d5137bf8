cmake_minimum_required(VERSION 3.22)
project(gatefold_engine LANGUAGES CXX)

file(GLOB engine_sources CONFIGURE_DEPENDS
  control/*.cpp demo/*.cpp dsp/*.cpp format/*.cpp host/*.cpp midi/*.cpp recording/*.cpp)

add_library(gatefold_engine STATIC ${engine_sources} bindings/EngineRegistry.cpp)
target_include_directories(gatefold_engine PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_compile_features(gatefold_engine PUBLIC cxx_std_20)
# One translation unit compiles faster, and lets calls between files be inlined.
set_target_properties(gatefold_engine PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 0)

if(PROJECT_IS_TOP_LEVEL)
  target_compile_options(gatefold_engine PUBLIC -Wall -Wextra)
  add_subdirectory(tests)
  add_subdirectory(bench)
else()
  set_target_properties(gatefold_engine PROPERTIES POSITION_INDEPENDENT_CODE ON)
  # An unoptimised engine misses audio deadlines, so an app's debug build optimises it too.
  target_compile_options(gatefold_engine PRIVATE -O3)
endif()
