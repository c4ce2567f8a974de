from rolelane.blueprint import Blueprint

blueprint = Blueprint("drafts", __name__)
