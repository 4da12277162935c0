# Catches imports that only the browser accepts.
output=$(mktemp -d)
trap 'rm -rf "$output"' EXIT
cd apps/mobile

# The Hermes compiler is published for x86-64 Linux, not for Arm.
flags=()
[ "$(uname -sm)" != 'Linux aarch64' ] || flags=(--no-bytecode)

flock . npx expo export --platform ios --platform android --output-dir "$output" "${flags[@]}"
ls "$output"/_expo/static/js/{ios,android}/*
