# Untested: no container engine has built this file yet.
# From the repository root: docker build --tag aaspaas-server server

FROM rust:1.95-bookworm AS build
WORKDIR /source
COPY . .
ENV SQLX_OFFLINE=true
RUN --mount=type=cache,target=/usr/local/cargo/registry \
    --mount=type=cache,target=/source/target \
    cargo build --release --locked --bin aaspaas-server \
    && cp target/release/aaspaas-server /usr/local/bin/

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 10001 --no-create-home aaspaas \
    && install --directory --owner aaspaas /var/lib/aaspaas/images
COPY --from=build /usr/local/bin/aaspaas-server /usr/local/bin/
COPY data/feeds.csv /usr/share/aaspaas/feeds.csv

USER aaspaas
ENV BIND_ADDRESS=0.0.0.0:8080 \
    IMAGE_STORE_URL=file:///var/lib/aaspaas/images
VOLUME /var/lib/aaspaas/images
EXPOSE 8080
ENTRYPOINT ["aaspaas-server"]
CMD ["serve"]
