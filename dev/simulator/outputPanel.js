function displayOutput({ type, text }) {
  const item = document.createElement('li');
  item.textContent = type === 'speech' ? `“${text}”` : `[${type}] ${text ?? ''}`;
  document.getElementById('outputs').prepend(item);
}

function speakText(text) {
  speechSynthesis.cancel();
  speechSynthesis.speak(new SpeechSynthesisUtterance(text));
}

/**
 * Returns `{ recordOutput, getOutputs, getSpokenPhrases }`. `recordOutput` is the `onOutput` of
 * `createFakeServices`: it lists an output in #outputs, and speaks it if its `type` is 'speech'.
 */
export function createOutputPanel() {
  const outputs = [];
  return {
    recordOutput(output) {
      outputs.push(output);
      displayOutput(output);
      if (output.type === 'speech') speakText(output.text);
    },
    getOutputs: () => outputs,
    getSpokenPhrases: () => outputs.filter(({ type }) => type === 'speech').map(({ text }) => text),
  };
}
