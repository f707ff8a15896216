from waxwing.core.errors import ServiceUnavailableError


class ProviderError(ServiceUnavailableError):
    """An outside service was unreachable or refused a request. A route answers 503; a job is retried."""
