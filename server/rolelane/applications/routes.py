from rolelane.blueprint import Blueprint

blueprint = Blueprint("applications", __name__)
