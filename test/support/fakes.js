import { View } from 'react-native';

export function createAnalyticsRecorder() {
  const events = [];
  return { events, track: (name, props) => events.push({ name, props }) };
}

export function createMemoryFileStore() {
  const files = new Map();
  return {
    files,
    listFileNames: async () => [...files.keys()],
    readText: async (fileName) => files.get(fileName),
    writeText: async (fileName, text) => files.set(fileName, text),
    deleteFile: async (fileName) => files.delete(fileName),
  };
}

/** Exposes the renderer's props, so that a test can read the overlay and fire its events. */
export const FakeMapRenderer = (props) => (
  <View testID="map" {...props}>
    {props.markers.map(({ id, element }) => (
      <View key={id}>{element}</View>
    ))}
  </View>
);

/** Keeps the requests whose path contains `path` pending, until the returned function is called. */
export function suspendRequests(apiClient, path) {
  let resumeRequests;
  const waitFor = new Promise((resolve) => {
    resumeRequests = resolve;
  });
  apiClient.setFault({ path, waitFor });
  return resumeRequests;
}

/** For tests of faults that the app reports with console.warn. */
export function silenceWarnings() {
  let warnSpy;
  beforeEach(() => {
    warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  });
  afterEach(() => warnSpy.mockRestore());
}
