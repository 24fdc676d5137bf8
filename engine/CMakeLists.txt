cmake_minimum_required(VERSION 3.22)
project(gatefold_engine LANGUAGES CXX)

file(GLOB engine_sources CONFIGURE_DEPENDS
  control/*.cpp demo/*.cpp dsp/*.cpp format/*.cpp host/*.cpp midi/*.cpp recording/*.cpp)

add_library(gatefold_engine STATIC ${engine_sources})
target_include_directories(gatefold_engine PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_compile_features(gatefold_engine PUBLIC cxx_std_20)

# The WebAssembly benchmark is built as "Generic": it has neither threads nor shared libraries.
if(NOT CMAKE_SYSTEM_NAME STREQUAL "Generic")
  target_sources(gatefold_engine PRIVATE bindings/EngineRegistry.cpp)
  set_target_properties(gatefold_engine PROPERTIES POSITION_INDEPENDENT_CODE ON)
endif()

if(PROJECT_IS_TOP_LEVEL)
  target_compile_options(gatefold_engine PUBLIC -Wall -Wextra)
  # Parsing these takes most of a clean build's time.
  target_precompile_headers(gatefold_engine PRIVATE
    <algorithm> <array> <atomic> <cmath> <functional> <map> <memory> <mutex> <optional> <set> <span>
    <string> <vector>)
  add_subdirectory(tests)
  add_subdirectory(bench)
else()
  # An unoptimised engine misses audio deadlines, so an app's debug build optimises it too.
  target_compile_options(gatefold_engine PRIVATE -O3)
endif()
