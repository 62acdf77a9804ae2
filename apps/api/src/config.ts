/** Settings of one API process. An abstract class, so that it is also its injection token. */
export abstract class Config {
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  /** The origin that residents, staff and visitors reach, without a trailing slash. */
  abstract readonly publicUrl: string;
  /** Root of every hashing and encryption key. */
  abstract readonly secretKey: string;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  abstract readonly trustedProxies: string[];
  abstract readonly rateLimitMultiplier: number;
  abstract readonly supportContact: { email: string; phone: string | null };
  /** Directory of the console's static export, or null to serve the API alone. */
  abstract readonly consoleDirectory: string | null;
  /** The operator's coturn, or null for calls within one network. */
  abstract readonly turnServer: { urls: string[]; secret: string } | null;
}
