// React Native compiles a component when it is first rendered, which can outlast the usual second.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
