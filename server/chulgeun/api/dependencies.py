from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Engine


async def get_engine(request: Request) -> Engine:
    engine: Engine = request.app.state.engine
    return engine


# Routes receive the engine and open their own session. A session dependency would keep its
# connection until the response is sent, so slow downloads could exhaust the connection pool.
EngineDependency = Annotated[Engine, Depends(get_engine)]
