"""Forwards a loopback port to PostgreSQL. Suspending this process simulates a hung database."""

import asyncio
import sys


async def copy_stream(reader, writer):
    try:
        while data := await reader.read(65536):
            writer.write(data)
    finally:
        writer.close()


async def serve_proxy(listen_port, database_host, database_port):
    async def handle_connection(client_reader, client_writer):
        if database_host.startswith("/"):
            connection = asyncio.open_unix_connection(f"{database_host}/.s.PGSQL.{database_port}")
        else:
            connection = asyncio.open_connection(database_host, database_port)
        database_reader, database_writer = await connection
        await asyncio.gather(
            copy_stream(client_reader, database_writer), copy_stream(database_reader, client_writer)
        )

    server = await asyncio.start_server(handle_connection, "127.0.0.1", listen_port)
    await server.serve_forever()


if __name__ == "__main__":
    asyncio.run(serve_proxy(*sys.argv[1:]))
