import { createContext, use } from 'react';
import type { Ports } from '../ports';

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = use(PortsContext);
  if (!ports) throw new Error('usePorts needs <App> above it');
  return ports;
}
