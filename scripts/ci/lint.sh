npm run lint -- --max-warnings 0
