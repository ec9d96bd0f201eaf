# npm pack, fill in .env and add POSTGRES_PASSWORD to it, then: docker compose up --build -d
services:
  server:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://rental:${POSTGRES_PASSWORD:?}@database/rental
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
      # Only this computer reaches the port, and its proxy arrives from Docker's network.
      TRUST_PROXY: 172.16.0.0/12,192.168.0.0/16
    ports: ['127.0.0.1:3000:3000']
    volumes: ['files:/data']
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: rental
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username rental
      interval: 2s
      retries: 30

volumes:
  files:
  database:
