# The server's tests again, where transactions can race.
npm run test:postgres
