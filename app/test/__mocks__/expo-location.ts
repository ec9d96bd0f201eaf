export const PermissionStatus = {
  GRANTED: 'granted',
  DENIED: 'denied',
  UNDETERMINED: 'undetermined',
};

/** `answer` is what the person says to the system's question, which is asked only once. */
export const gps = { status: 'undetermined', answer: 'denied', coords: null };

export const getForegroundPermissionsAsync = async () => ({ status: gps.status });

export async function requestForegroundPermissionsAsync() {
  if (gps.status === 'undetermined') gps.status = gps.answer;
  return { status: gps.status };
}

export async function getCurrentPositionAsync() {
  if (gps.status !== 'granted' || !gps.coords) throw new Error('Current location is unavailable');
  return { coords: gps.coords };
}
