import { useEffect } from 'react';
import { requireApprovedNetwork } from '@/home-assistant/plain-http';
import type { Server } from '@/home-assistant/login';
import { onNetworkChanged } from '@/platform/network-state';

/** A web page goes on making requests by itself, so it must be taken away once the network is a wrong one. */
export function useNetworkWatch(
  { baseUrl, approvedNetworks }: Server,
  onRefused: (error: Error) => void,
): void {
  useEffect(
    () => onNetworkChanged(() => void requireApprovedNetwork(baseUrl, approvedNetworks).catch(onRefused)),
    [baseUrl, approvedNetworks, onRefused],
  );
}
