from marshmallow import fields

from rolelane.schemas import ResponseSchema


class AccountExportSchema(ResponseSchema):
    format_version = fields.Integer()
    exported_at = fields.DateTime()
    records = fields.Dict(keys=fields.String(), values=fields.List(fields.Dict()))
