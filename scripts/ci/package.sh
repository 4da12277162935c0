# Installs the package outside the checkout, from a tarball and from git, and uses it.
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT

flock apps/mobile npm run build
npm pack --silent --pack-destination "$work"

for source in "$work"/*.tgz "git+file://$PWD#$(git rev-parse HEAD)"; do
  prefix=$(mktemp -d -p "$work")
  (cd "$prefix" && npm init --yes >/dev/null && npm install --no-audit --no-fund "$source")
  npx tsx scripts/ci/check-package.ts "$prefix/node_modules/.bin/tandem-logbook"
done
