// Imported before axios, which notes the class as it loads.
global.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;
