import axios from 'axios';

const PATIENCE_MS = 8_000;

/** What is wrong with the server at this address, if anything. The question carries nothing of the member's. */
export async function checkServer(
  address: string,
): Promise<'unreachable' | 'foreign' | null> {
  try {
    const { data } = await axios.get('/health/ready', {
      baseURL: address,
      timeout: PATIENCE_MS,
    });
    return data?.status === 'ready' ? null : 'foreign';
  } catch (error) {
    const status = axios.isAxiosError(error) && error.response?.status;
    return status && status < 500 ? 'foreign' : 'unreachable';
  }
}
