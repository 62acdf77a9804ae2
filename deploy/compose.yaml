name: serambi

# Docker's default driver keeps every line until the disk is full.
x-logging: &logging
  driver: local

services:
  api:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      DATABASE_URL: postgres://serambi:${POSTGRES_PASSWORD:?}@database/serambi
      # The API publishes no port, so only the proxy reaches it from a private address.
      TRUSTED_PROXIES: uniquelocal
      TURN_URLS: turn:${DOMAIN}:3478?transport=udp,turn:${DOMAIN}:3478?transport=tcp
    volumes:
      - files:/data/files
    depends_on:
      database:
        condition: service_healthy
    init: true
    stop_grace_period: 30s
    logging: *logging
    restart: unless-stopped

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: serambi
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    shm_size: 256mb
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=serambi]
      interval: 5s
      start_period: 60s
    logging: *logging
    restart: unless-stopped

  proxy:
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?}
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    logging: *logging
    restart: unless-stopped

  coturn:
    image: coturn/coturn:4
    network_mode: host
    command:
      - --realm=${DOMAIN:?}
      - --external-ip=${PUBLIC_IP:?}
      - --static-auth-secret=${TURN_SECRET:?}
    volumes:
      - ./turnserver.conf:/etc/coturn/turnserver.conf:ro
    logging: *logging
    restart: unless-stopped

volumes:
  certificates:
  database:
  files:
