/** On a busy machine the renderer may take longer to start than a visitor is kept waiting. */
export async function rendererStarted(url) {
  for (let visit = 0; visit < 10; visit++) {
    const response = await fetch(`${url}/checklist`);
    if ((await response.text()).includes('rel="canonical"')) return;
  }
  throw new Error('Ten visits got the empty shell.');
}
