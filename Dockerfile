# The server, the migration command and the web build in one image. See docs/deployment.md.

FROM node:22-bookworm-slim AS web
WORKDIR /source
COPY package.json package-lock.json .npmrc ./
RUN npm ci --ignore-scripts --no-audit --no-fund
COPY . .
RUN npm run build:web

FROM rust:1.95-bookworm AS server
WORKDIR /source
COPY server .
RUN cargo build --release --locked --bin homestand-api --bin homestand-migration

FROM debian:bookworm-slim
COPY --from=server /source/target/release/homestand-api /usr/local/bin/
COPY --from=server /source/target/release/homestand-migration /usr/local/bin/
COPY --from=web /source/dist /usr/share/homestand/web
ENV WEB_ROOT=/usr/share/homestand/web
USER 65534:65534
EXPOSE 8080
CMD ["homestand-api"]
