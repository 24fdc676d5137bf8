cmake_minimum_required(VERSION 3.22)
project(gatefold_engine LANGUAGES CXX)

file(GLOB engine_sources CONFIGURE_DEPENDS
  control/*.cpp demo/*.cpp dsp/*.cpp format/*.cpp host/*.cpp midi/*.cpp recording/*.cpp)

add_library(gatefold_engine STATIC ${engine_sources} bindings/EngineRegistry.cpp)
target_include_directories(gatefold_engine PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_compile_features(gatefold_engine PUBLIC cxx_std_20)
set_target_properties(gatefold_engine PROPERTIES POSITION_INDEPENDENT_CODE ON)

if(PROJECT_IS_TOP_LEVEL)
  target_compile_options(gatefold_engine PUBLIC -Wall -Wextra)
  # Parsing these takes most of a clean build's time.
  set(standard_headers
    <algorithm> <array> <atomic> <cmath> <functional> <map> <memory> <mutex> <optional> <set> <span>
    <string> <vector>)
  target_precompile_headers(gatefold_engine PRIVATE ${standard_headers})
  add_subdirectory(tests)
  add_subdirectory(bench)
else()
  # An unoptimised engine misses audio deadlines, so an app's debug build optimises it too.
  target_compile_options(gatefold_engine PRIVATE -O3)
endif()
