cmake_minimum_required(VERSION 3.25)
project(TeyuraNativeTests LANGUAGES CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
set(CMAKE_CXX_EXTENSIONS OFF)
set(TEYURA_SANITIZERS "address,undefined" CACHE STRING "Value of -fsanitize")

cmake_path(SET ROOT NORMALIZE "${CMAKE_CURRENT_SOURCE_DIR}/../../")
find_package(doctest REQUIRED)
find_package(Threads REQUIRED)

add_compile_options(-Wall -Wextra -Wshadow -Werror -ffp-contract=off -O1 -g1)
add_compile_options(-fsanitize=${TEYURA_SANITIZERS} -fno-sanitize-recover=all)
add_link_options(-fsanitize=${TEYURA_SANITIZERS})

file(GLOB_RECURSE ENGINE_SOURCES CONFIGURE_DEPENDS "${ROOT}libs/teyura-dsp/src/*.cpp")
add_library(portable STATIC ${ENGINE_SOURCES})
target_include_directories(portable PUBLIC "${ROOT}libs/teyura-dsp/include")

file(GLOB PORTABLE_DIRECTORIES CONFIGURE_DEPENDS "${ROOT}libs/*/cpp")
foreach(DIRECTORY IN LISTS PORTABLE_DIRECTORIES)
  file(GLOB_RECURSE SOURCES CONFIGURE_DEPENDS "${DIRECTORY}/*.cpp")
  target_sources(portable PRIVATE ${SOURCES})
  target_include_directories(portable PUBLIC "${DIRECTORY}")
endforeach()

add_library(test_main OBJECT main.cpp)
target_link_libraries(test_main PUBLIC doctest::doctest Threads::Threads)

# Each subdirectory that holds *_test.cpp files is one suite, built as <directory>_tests.
file(GLOB TEST_SOURCES CONFIGURE_DEPENDS RELATIVE "${CMAKE_CURRENT_SOURCE_DIR}" "*/*_test.cpp")
foreach(SOURCE IN LISTS TEST_SOURCES)
  cmake_path(GET SOURCE PARENT_PATH SUITE)
  if(NOT TARGET ${SUITE}_tests)
    add_executable(${SUITE}_tests)
    target_link_libraries(${SUITE}_tests PRIVATE test_main portable)
  endif()
  target_sources(${SUITE}_tests PRIVATE ${SOURCE})
endforeach()
