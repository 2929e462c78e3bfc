import { createPrivateKey, X509Certificate } from 'node:crypto';

import type { Credentials } from './certificates';

/** The login vpn / vpn as SoftEther stores it: SHA-0 of the password and the uppercase user name. */
const PUBLIC_PASSWORD_HASH = 'H8N7rT8BH44q0nFXC9NlFxetGzQ=';
const OTHER_PASSWORD_HASH = Buffer.alloc(20, 1).toString('base64');

/**
 * `bridged`: the hub is bridged to a tap device, and the kernel translates addresses.
 * `secureNat`: SoftEther's user-mode NAT, whose fixed TCP window caps a flow near 6 Mbit/s at 80 ms.
 */
export type RelayMode = 'bridged' | 'secureNat';

interface SoftEtherOptions {
  mode: RelayMode;
  port: number;
  credentials: Credentials;
  /** The first three octets of the hub's /24. The tap device is .1 and SecureNAT's host .2. */
  subnetPrefix: string;
  acceptsLogin: boolean;
  assignsAddress: boolean;
}

/**
 * Returns vpn_server.config. Dynamic DNS, keep-alive, NAT traversal and VPN Azure are off, because
 * each contacts an outside host.
 */
export function createSoftEtherConfig(options: SoftEtherOptions): string {
  const { mode, port, credentials, subnetPrefix, acceptsLogin, assignsAddress } = options;
  const gatewayIp = `${subnetPrefix}.${mode === 'bridged' ? 1 : 2}`;
  const certificateDer = new X509Certificate(credentials.certificate).raw;
  const keyDer = createPrivateKey(credentials.privateKey).export({ type: 'pkcs1', format: 'der' });

  return `declare root
{
  declare DDnsClient
  {
    bool Disabled true
  }
  declare ServerConfiguration
  {
    bool UseKeepConnect false
    bool DisableNatTraversal true
    bool EnableVpnAzure false
    bool DisableGetHostNameWhenAcceptTcp true
    bool NoHighPriorityProcess true
    bool NoLinuxArpFilter true
    byte ServerCert ${certificateDer.toString('base64')}
    byte ServerKey ${keyDer.toString('base64')}
  }
  declare ListenerList
  {
    declare Listener0
    {
      bool Enabled true
      uint Port ${port}
    }
  }
  declare LocalBridgeList
  {
    declare LocalBridge0
    {
      string HubName DEFAULT
      string DeviceName hub
      bool TapMode true
      string TapMacAddress 5E-00-00-00-00-01
    }
  }
  declare VirtualHUB
  {
    declare DEFAULT
    {
      bool Online true
      declare Option
      {
        bool DisableKernelModeSecureNAT true
        bool DisableIpRawModeSecureNAT true
      }
      declare SecureNAT
      {
        bool Disabled false
        declare VirtualHost
        {
          string VirtualHostMacAddress 5E-00-00-00-00-02
          string VirtualHostIp ${subnetPrefix}.2
          string VirtualHostIpSubnetMask 255.255.255.0
        }
        declare VirtualRouter
        {
          bool NatEnabled ${mode === 'secureNat'}
          uint NatMtu 1500
          uint NatTcpTimeout 1800
          uint NatUdpTimeout 60
        }
        declare VirtualDhcpServer
        {
          bool DhcpEnabled ${assignsAddress}
          string DhcpLeaseIPStart ${subnetPrefix}.10
          string DhcpLeaseIPEnd ${subnetPrefix}.250
          string DhcpSubnetMask 255.255.255.0
          string DhcpGatewayAddress ${gatewayIp}
          string DhcpDnsServerAddress ${gatewayIp}
          uint DhcpExpireTimeSpan 7200
        }
      }
      declare SecurityAccountDatabase
      {
        declare UserList
        {
          declare vpn
          {
            uint AuthType 1
            byte AuthPassword ${acceptsLogin ? PUBLIC_PASSWORD_HASH : OTHER_PASSWORD_HASH}
          }
        }
      }
    }
  }
}
`;
}
