FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npm run prepare

FROM node:20-bookworm-slim
ENV NODE_ENV=production GATEWAY_HOST=0.0.0.0 XDG_CACHE_HOME=/var/cache/gateway
WORKDIR /opt/ai-gateway
COPY package.json package-lock.json .npmrc ./
RUN npm ci --omit=dev --workspaces=false --ignore-scripts && npm cache clean --force \
    && install -d -o node /var/cache/gateway
COPY --from=build /source/dist dist
COPY packages/guard/model packages/guard/model
COPY packages/server/migrations packages/server/migrations
USER node
EXPOSE 8787
HEALTHCHECK --start-period=60s \
    CMD ["node", "-e", "fetch('http://127.0.0.1:8787/health/ready').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["node", "dist/cli.js"]
