import { isAcceptedResume } from './resume';

const FIVE_MEGABYTES = 5 * 1024 * 1024;

test.each([
  ['resume.pdf', 'application/pdf', FIVE_MEGABYTES, true],
  ['resume.pdf', 'application/pdf', FIVE_MEGABYTES + 1, false],
  ['RESUME.DOCX', 'application/octet-stream', 1000, true],
  ['document', null, null, true],
  ['photo.png', 'image/png', 1000, false],
])(
  '%s (%s, %s bytes) is accepted: %s',
  (name, mimeType, sizeBytes, expected) => {
    expect(isAcceptedResume({ name, mimeType, sizeBytes })).toBe(expected);
  },
);
