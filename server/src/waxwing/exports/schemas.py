from datetime import datetime

from waxwing.core.schemas import ApiModel
from waxwing.exports.models import ExportState


class ExportSummary(ApiModel):
    state: ExportState
    progress_percent: int
    byte_size: int | None
    created_at: datetime
    expires_at: datetime


class LatestExport(ApiModel):
    export: ExportSummary | None


class ExportDownload(ApiModel):
    url: str
