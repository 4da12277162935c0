# What the other jobs need: a browser, a database server, PDF tools and the npm packages.
packages=(chromium chromium-headless-shell fonts-dejavu-core git poppler-utils postgresql)

if [ "$(dpkg --status "${packages[@]}" 2>/dev/null | grep -c 'ok installed')" -lt ${#packages[@]} ]; then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -qq --no-install-recommends "${packages[@]}"
fi
npm ci --no-audit --no-fund
