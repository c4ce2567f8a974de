// Hermes provides both functions, but React Native's types do not declare them.
declare function atob(base64: string): string;
declare function btoa(binaryString: string): string;

const MAX_ARGUMENT_COUNT = 8192;

function convertToBinaryString(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    chunks.push(
      String.fromCharCode(
        ...bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT),
      ),
    );
  }
  return chunks.join('');
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(convertToBinaryString(bytes));
}

export function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}

/** Hermes has no `TextDecoder`. */
export function decodeUtf8(bytes: Uint8Array): string {
  return decodeURIComponent(escape(convertToBinaryString(bytes)));
}
