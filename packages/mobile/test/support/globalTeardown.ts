export default async function stopServer() {
    await globalThis.devServer.stop();
}
