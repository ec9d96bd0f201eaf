export const copiedTexts = [];

export async function setStringAsync(text) {
  copiedTexts.push(text);
  return true;
}

export const getStringAsync = async () => copiedTexts.at(-1) ?? '';
