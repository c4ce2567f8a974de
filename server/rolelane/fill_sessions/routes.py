from rolelane.blueprint import Blueprint

blueprint = Blueprint("fill_sessions", __name__)
