# One Metro at a time: they share generated files.
flock apps/mobile npm run build
npm run test:browser
