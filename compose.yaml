# Needs organisation.json and a .env file beside it; see docs/operations.md.
services:
    gateway:
        build: .
        init: true
        restart: unless-stopped
        # Longer than the two minutes that open streams get to finish.
        stop_grace_period: 130s
        ports:
            - 127.0.0.1:8787:8787
        env_file: .env
        environment:
            GATEWAY_ORGANISATION: /etc/ai-gateway/organisation.json
            GATEWAY_MASTER_KEY: ${GATEWAY_MASTER_KEY:?Make one with openssl rand -base64 32}
            DATABASE_URL: postgres://gateway:${POSTGRES_PASSWORD:?Make one with openssl rand -hex 24}@database/gateway
        volumes:
            - ./organisation.json:/etc/ai-gateway/organisation.json:ro
            - embedding-model:/var/cache/gateway
        depends_on:
            database:
                condition: service_healthy

    database:
        image: pgvector/pgvector:pg18
        restart: unless-stopped
        shm_size: 1g
        environment:
            POSTGRES_USER: gateway
            POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
        volumes:
            - database:/var/lib/postgresql
        healthcheck:
            test: pg_isready --host 127.0.0.1 --username gateway
            interval: 5s
            retries: 20

volumes:
    database:
    embedding-model:
