# Generates the iOS and Android projects, in a folder of their own, and checks them.
root=$PWD
copy=$(mktemp -d)
trap 'rm -rf "$copy"' EXIT
cp -r apps/mobile/{app.config.ts,package.json,assets,plugins,src} "$copy"
ln -s "$root/node_modules" "$copy/node_modules"
cd "$copy"
npx expo prebuild --no-install --template "$root/node_modules/expo/template.tgz"
node --test-reporter=spec "$root/scripts/ci/check-projects.js"
