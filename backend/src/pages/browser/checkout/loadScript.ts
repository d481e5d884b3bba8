/** `loadCoreSdkScript` of @paypal/paypal-js has fixed hosts and cannot load the wallets' SDKs. */
export function loadScript(url: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = () => resolve();
    script.onerror = () => reject(new Error(`Script ${url} failed to load`));
    document.head.append(script);
  });
}
