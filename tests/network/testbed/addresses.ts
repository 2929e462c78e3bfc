// Public addresses come from the benchmarking ranges 198.18.0.0/15 and 2001:2::/48 (RFC 6890).

export const BACKBONE_SUBNET = '198.18.0.0/24';
export const ROUTER_IP = '198.18.0.1';
export const ROUTER_IPV6 = '2001:2::1';

export const ECHO_IP = '198.18.0.10';
export const ECHO_IPV6 = '2001:2::10';
/** The TCP echo service of RFC 862. */
export const ECHO_PORT = 7;
export const RELAY_LIST_IP = '198.18.0.11';
export const OPERATOR_API_IP = '198.18.0.12';
/** The API's own loopback port, behind the TLS proxy. */
export const OPERATOR_API_PORT = 8080;

/** The resolver that the uplinks provide. */
export const UPLINK_DNS_IP = '198.18.0.20';
export const STANDARD_DNS_IP = '198.18.0.21';
export const FILTERING_DNS_IP = '198.18.0.22';

/** Holds every relay and gateway. */
export const VPN_SERVER_SUBNET = '198.18.0.128/25';

export function getVpnServerIp(serverIndex: number): string {
  return `198.18.0.${128 + serverIndex}`;
}

export const UPLINKS = {
  wifi: { clientIp: '198.19.1.2', routerIp: '198.19.1.1', ipv6Prefix: '2001:2:0:1::', metric: 100 },
  cellular: {
    clientIp: '198.19.2.2',
    routerIp: '198.19.2.1',
    ipv6Prefix: '2001:2:0:2::',
    metric: 200,
  },
};

export type UplinkName = keyof typeof UPLINKS;

/** Another device on the Wi-Fi. */
export const NEIGHBOR_IP = '198.19.1.3';

/** Stands in for a printer: a private address of the echo host that only Wi-Fi reaches. */
export const LOCAL_DEVICE_IP = '192.168.77.10';

export const SERVICE_DOMAIN = 'tern.test';
export const ECHO_HOST_NAME = `echo.${SERVICE_DOMAIN}`;
export const RELAY_LIST_HOST_NAME = `list.${SERVICE_DOMAIN}`;
export const OPERATOR_API_HOST_NAME = `api.${SERVICE_DOMAIN}`;
export const AD_HOST_NAME = `ads.${SERVICE_DOMAIN}`;
