# Generates the iOS and Android projects, in a folder of their own, and checks them.
copy=$(mktemp -d)
trap 'rm -rf "$copy"' EXIT
cp -r apps/mobile/{app.config.ts,package.json,assets,plugins,src} "$copy"
ln -s "$PWD/node_modules" "$copy/node_modules"
npx expo prebuild "$copy" --no-install --template node_modules/expo/template.tgz
node scripts/ci/check-projects.js "$copy"
