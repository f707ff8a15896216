from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(engine):
    """Yield a list that receives the SQL text and parameters of each statement that engine executes."""
    statements = []

    def append_statement(_connection, _cursor, statement, parameters, _context, _is_many):
        statements.append((statement, parameters))

    event.listen(engine.sync_engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", append_statement)
