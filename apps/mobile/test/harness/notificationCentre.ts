// Stands in for expo-notifications.
export {};
