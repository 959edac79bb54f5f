module.exports = {
  dependencies: {
    // It draws Android's ongoing notification. On iOS it would take over from expo-notifications.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
