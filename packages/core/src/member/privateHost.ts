/** Loopback, the three home ranges, and 100.64/10, which VPNs such as Tailscale use. */
const PRIVATE_IPV4 =
  /^((127|10)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(::1|f[cd][\da-f]{2}:[\da-f:]+)\]$/;
/** A name with no dot, or with an ending that the internet's DNS never answers. */
const PRIVATE_NAME =
  /^[a-z][\w-]*$|\.(localhost|local|lan|internal|home\.arpa)$/;

/** Whether plain HTTP to this host stays off the internet. Takes a parsed URL's `hostname`. */
export function isPrivateHost(hostname: string): boolean {
  return [PRIVATE_IPV4, PRIVATE_IPV6, PRIVATE_NAME].some((pattern) =>
    pattern.test(hostname),
  );
}
