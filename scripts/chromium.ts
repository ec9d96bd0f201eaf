import { findProgram } from './find-program';

function findChromium(): string {
  const path =
    process.env.CHROMIUM ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);
  if (!path) throw new Error('Chromium is needed: put it on PATH, or set CHROMIUM to it.');
  return path;
}

/** The flags give the map WebGL on a computer without a graphics card. */
export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    '--disable-gpu-compositing',
    '--disable-gpu-rasterization',
    '--disable-quic',
  ],
});
