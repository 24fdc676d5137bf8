# Sourced by run.sh, fuzz.sh and soak.sh.

tests_directory=$(cd "$(dirname "${BASH_SOURCE[0]}")" && pwd)
build_root=$(cd "$tests_directory/../.." && pwd)/build/native

# Usage: build_targets CONFIGURATION TARGET...
# The programs are written to $build_root/CONFIGURATION/tests.
build_targets() {
  local configuration=$1
  shift
  local compiler=clang++-22
  local address_flags='-fsanitize=address,undefined -fno-sanitize-recover=all -D_GLIBCXX_ASSERTIONS'
  local flags
  case $configuration in
    address) flags="-O1 $address_flags" ;;
    fuzzer) flags="-O1 $address_flags -fsanitize=fuzzer-no-link" ;;
    thread) flags='-O1 -fsanitize=thread' ;;
    # Unoptimised, so that the compiler elides no allocation.
    realtime) flags='-O0 -fsanitize=realtime' ;;
    aarch64) compiler=aarch64-linux-gnu-g++ flags='-O2 -static -Wno-psabi' ;;
  esac

  cmake -S "$tests_directory/.." -B "$build_root/$configuration" -G Ninja \
    -DCMAKE_CXX_COMPILER="$compiler" -DCMAKE_CXX_FLAGS="-g1 $flags" >/dev/null
  ninja -C "$build_root/$configuration" --quiet -j "${CMAKE_BUILD_PARALLEL_LEVEL:-$(nproc)}" "$@"
}
