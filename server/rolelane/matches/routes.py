from rolelane.blueprint import Blueprint

blueprint = Blueprint("matches", __name__)
