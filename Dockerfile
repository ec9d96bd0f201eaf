# Installs the tarball that `npm pack` writes.
FROM node:24-trixie-slim

RUN install -d -o node /data
# Share pictures bring their own fonts. Without this file, the first one logs a complaint.
RUN mkdir -p /etc/fonts && echo '<fontconfig><cachedir>/tmp</cachedir></fontconfig>' > /etc/fonts/fonts.conf

COPY rental-reviews-*.tgz /tmp/rental-reviews.tgz
RUN npm install --global /tmp/rental-reviews.tgz && npm cache clean --force

USER node
WORKDIR /data
ENV HOST=0.0.0.0 DATA_DIR=/data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:3000/api/v1/health').then(({ ok }) => process.exit(ok ? 0 : 1))"
CMD ["rental-reviews", "serve"]
