import { findProgram } from './find-program';

function findChromium(): string {
  const path =
    process.env.CHROMIUM ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);
  if (!path) throw new Error('Chromium is needed: put it on PATH, or set CHROMIUM to it.');
  return path;
}

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    // No host but this computer can be reached, even by a request that a test forgot to answer.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--no-proxy-server',
    // WebGL for the map, on a computer without a graphics card.
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    '--disable-gpu-compositing',
    '--disable-gpu-rasterization',
    '--disable-quic',
  ],
});
