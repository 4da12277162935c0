# What the phones' generated manifests ask for.
cd apps/mobile
npx expo config --type introspect --json | node ../../scripts/ci/check-permissions.js
