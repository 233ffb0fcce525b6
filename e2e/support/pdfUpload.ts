import { API_URL, type Song, type TestUser } from '.';

/** Makes `pdf` the chart of `song`. */
export async function uploadPdf(
  user: TestUser,
  song: Song,
  pdf: Buffer,
): Promise<void> {
  const body = new FormData();
  body.append(
    'file',
    new Blob([new Uint8Array(pdf)], { type: 'application/pdf' }),
    'chart.pdf',
  );
  const response = await fetch(`${API_URL}/songs/${song.id}/pdf`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.token}` },
    body,
  });
  if (!response.ok) {
    throw new Error(`POST /songs/${song.id}/pdf returned ${response.status}`);
  }
}
