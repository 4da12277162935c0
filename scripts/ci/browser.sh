npm run test:browser
