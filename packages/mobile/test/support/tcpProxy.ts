import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { API_URL } from './league';

const closers = new Set<() => void>();

afterEach(() => {
    closers.forEach((closeProxy) => closeProxy());
    closers.clear();
});

/** A loopback proxy to the test server. Between disconnect() and reconnect(), every connection through it is reset. */
export async function startTcpProxy() {
    const { hostname, port } = new URL(API_URL);
    const sockets = new Set<Socket>();
    let isConnected = true;

    function forwardSocket(source: Socket, destination: Socket) {
        sockets.add(source);
        source.pipe(destination);
        source.on('error', () => destination.destroy());
        source.on('close', () => sockets.delete(source));
    }

    const server = createServer((clientSocket) => {
        if (!isConnected) {
            clientSocket.destroy();
            return;
        }
        const serverSocket = connect(Number(port), hostname);
        forwardSocket(clientSocket, serverSocket);
        forwardSocket(serverSocket, clientSocket);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    function disconnect() {
        isConnected = false;
        sockets.forEach((socket) => socket.destroy());
    }

    function reconnect() {
        isConnected = true;
    }

    closers.add(() => {
        disconnect();
        server.close();
    });
    return { url: `http://127.0.0.1:${server.address().port}`, disconnect, reconnect };
}
