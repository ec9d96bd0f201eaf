import { systemPermission } from '../support/permission';

export { PermissionStatus } from 'expo';

export const gps = { permission: systemPermission('denied'), coords: null };

export const getForegroundPermissionsAsync = async () => gps.permission.read();

export async function requestForegroundPermissionsAsync() {
  gps.permission.ask();
  return gps.permission.read();
}

export async function getCurrentPositionAsync() {
  if (!gps.permission.read().granted || !gps.coords)
    throw new Error('Current location is unavailable');
  return { coords: gps.coords };
}
