npx knip
