cmake_minimum_required(VERSION 3.22)

# React Native loads the library by this name.
project(appmodules)

# Defines the appmodules target from every .cpp file in this directory.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

cmake_path(SET engine_directory NORMALIZE "${CMAKE_CURRENT_SOURCE_DIR}/../../../../../engine")
add_subdirectory("${engine_directory}" gatefold_engine)

file(GLOB jsi_binding_sources CONFIGURE_DEPENDS "${engine_directory}/bindings/jsi/*.cpp")
target_sources(appmodules PRIVATE ${jsi_binding_sources})

find_package(oboe REQUIRED CONFIG)

# No PRIVATE keyword: React Native uses the plain signature, and CMake forbids mixing the two.
target_link_libraries(appmodules gatefold_engine log oboe::oboe)
