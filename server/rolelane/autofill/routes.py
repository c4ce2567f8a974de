from rolelane.blueprint import Blueprint

blueprint = Blueprint("autofill", __name__)
