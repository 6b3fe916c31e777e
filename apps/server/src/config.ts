export interface Config {
  databaseUrl: string;
  /** The origin of public invoice links, without a trailing slash. */
  publicBaseUrl: string;
  /** The key of every stored HMAC: sign-in codes, transfer PINs and identity numbers. */
  hmacSecret: string;
  rateLimitPerMinute: number;
  /** The addresses or CIDR ranges, comma-separated, of the proxies whose X-Forwarded-For header is trusted. */
  trustProxy: string | false;
}
